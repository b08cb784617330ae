import type { DemoVenue } from "./demoVenue";

export const casaDourada: DemoVenue = {
  venue: {
    id: "6f1c1a52-3b0e-4c7a-9d41-0a5e8b7c1003",
    name: "Casa Dourada",
    city: "Lisbon",
    address: "Travessa do Sol Posto 27, 1200-109 Lisboa",
    // Any Portuguese number could be somebody's, so this is the venue that has none.
    phone: "",
    logoUrl: "demo/casa-logo",
    primaryColor: "#2B1E08",
    accentColor: "#E9B949",
    timezone: "Europe/Lisbon",
    active: true,
  },
  areas: [
    { label: "Bar", kind: "bar", x: 7.5, y: 1.2, width: 9, height: 1.8 },
    { label: "Dance floor", kind: "dance_floor", x: 7.5, y: 8.9, width: 7.6, height: 6.4 },
    { label: "DJ", kind: "dj", x: 7.5, y: 13.4, width: 4.4, height: 1.6 },
    { label: "Entrance", kind: "entrance", x: 7.5, y: 20, width: 4, height: 1.4 },
  ],
  tables: {
    standard: [
      ["T1", 4, 150, 1.6, 3.9],
      ["T2", 2, 80, 4.55, 3.9],
      ["T3", 4, 150, 7.5, 3.9],
      ["T4", 2, 80, 10.45, 3.9],
      ["T5", 4, 150, 13.4, 3.9],
      ["T6", 4, 120, 1.4, 19.5],
      ["T7", 4, 120, 3.9, 19.5],
      ["T8", 4, 120, 11.1, 19.5],
      ["T9", 4, 120, 13.6, 19.5],
    ],
    vip: [
      ["V1", 6, 400, 1.6, 7],
      ["V2", 6, 400, 1.6, 9.9],
      ["V3", 8, 550, 1.6, 12.8],
      ["V4", 6, 400, 13.4, 7],
      ["V5", 6, 400, 13.4, 9.9],
      ["V6", 8, 550, 13.4, 12.8],
    ],
    carre: [
      ["C1", 10, 1000, 3.4, 16.3],
      ["C2", 12, 1400, 7.5, 16.3],
      ["C3", 10, 1000, 11.6, 16.3],
    ],
  },
  menu: {
    vip: {
      Sparkling: {
        "Bairrada espumante, 75 cl": 75,
        "Champagne brut, 75 cl": 150,
        "Champagne rosé, 75 cl": 195,
        "Cuvée Dourada, magnum": 420,
      },
      Bottles: {
        "Atlantic gin, 70 cl": 170,
        "Vodka, 70 cl": 165,
        "Madeira aged rum, 70 cl": 190,
        "Tequila añejo, 70 cl": 310,
        "Twenty-year tawny port, 75 cl": 140,
      },
      Petiscos: {
        "Twelve Sado oysters": 42,
        "Presunto and cheese board": 34,
        "Salt cod fritters": 16,
        "Six pastéis de nata": 15,
      },
    },
    central: {
      Cocktails: {
        "Hora Dourada": 14,
        "Ginjinha sour": 12,
        "White port and tonic": 10,
        "Passion fruit caipirinha": 12,
        "Madeira poncha": 11,
        "Saffron negroni": 14,
      },
      "Wine and beer": {
        "Glass of vinho verde": 7,
        "Glass of Douro red": 8,
        "Glass of espumante": 9,
        "Draught lager": 4.5,
        "Amber ale, 33 cl": 6.5,
      },
      Shots: { Ginjinha: 4, Medronho: 5, "Bitter almond liqueur": 4 },
      "Alcohol-free": {
        "Pineapple and mint cooler": 8,
        Mazagran: 6,
        "House lemonade": 5,
        "Sparkling water": 3.5,
      },
    },
  },
  soldOut: ["Twelve Sado oysters", "Saffron negroni"],
  crew: {
    door: { displayName: "Rui Tavares", nickname: "Rui" },
    waiter: { displayName: "Carolina Seixas", nickname: "Carol" },
    bar: { displayName: "Francisco Lobo", nickname: "Kiko" },
  },
  programme: {
    running: {
      title: "Hora Dourada",
      description:
        "Afro house and Balearic records in a merchant’s palace above the Tagus. Mafalda Luz is in the booth, with Duo Maré on live percussion.\n\nOver 21s only. Elegant dress, no sportswear.",
      coverUrl: "demo/casa-sunset",
    },
    soon: {
      title: "Salão Nobre",
      description:
        "We open the ballroom doors for soulful house, a brass trio and champagne by candlelight. Vasco Âmbar plays until close.\n\nOver 21s only. Black, with a touch of gold.",
      coverUrl: "demo/casa-arches",
    },
    weekends: [
      {
        title: "Baile de Ouro",
        description:
          "Brazilian boogie, disco and samba-soul under the gilded ceiling. Masks are handed out at the door and come off at two.",
        coverUrl: "demo/casa-mirror-ball",
      },
      {
        title: "Maré Alta",
        description:
          "Organic house that rises all night. Iara Sal returns from her summer residency for a five-hour set.",
        coverUrl: "demo/casa-waves",
      },
      {
        title: "Batida no Palácio",
        description:
          "The sound of Lisbon now: batida, kuduro and funaná from the Linha Quente crew. Wear shoes you can move in.",
        coverUrl: "demo/casa-arches",
      },
      {
        title: "Até o Sol Nascer",
        description:
          "Our residents play until the sun is over the river, then we serve coffee and warm pastéis on the terrace.",
        coverUrl: "demo/casa-sunset",
      },
      {
        title: "Seda",
        description:
          "Kizomba, neo-soul and slow-burning R&B, with a live vocal set at one. A night for the corner tables.",
        coverUrl: "demo/casa-waves",
      },
    ],
  },
};
