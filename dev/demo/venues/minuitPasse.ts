import type { DemoVenue } from "./demoVenue";

export const minuitPasse: DemoVenue = {
  venue: {
    id: "6f1c1a52-3b0e-4c7a-9d41-0a5e8b7c1001",
    name: "Minuit Passé",
    city: "Paris",
    address: "12 passage des Noctambules, 75009 Paris",
    phone: "+33 1 99 00 12 05",
    logoUrl: "demo/minuit-logo",
    primaryColor: "#8A1245",
    accentColor: "#FF4FA3",
    timezone: "Europe/Paris",
    active: true,
  },
  areas: [
    { label: "DJ", kind: "dj", x: 7.5, y: 1.4, width: 5, height: 2 },
    { label: "Dance floor", kind: "dance_floor", x: 7.5, y: 7.5, width: 7.4, height: 8.6 },
    { label: "Bar", kind: "bar", x: 4.9, y: 19.7, width: 9, height: 1.8 },
    { label: "Entrance", kind: "entrance", x: 12.6, y: 19.9, width: 4, height: 1.4 },
  ],
  tables: {
    standard: [
      ["T1", 4, 200, 2.1, 14],
      ["T2", 4, 200, 4.8, 14],
      ["T3", 6, 300, 7.5, 14],
      ["T4", 4, 200, 10.2, 14],
      ["T5", 4, 200, 12.9, 14],
      ["T6", 2, 100, 3.45, 16.7],
      ["T7", 4, 150, 6.15, 16.7],
      ["T8", 4, 150, 8.85, 16.7],
      ["T9", 2, 100, 11.55, 16.7],
    ],
    vip: [
      ["V1", 8, 700, 1.6, 5.2],
      ["V2", 6, 500, 1.6, 8.1],
      ["V3", 6, 500, 1.6, 11],
      ["V4", 8, 700, 13.4, 5.2],
      ["V5", 6, 500, 13.4, 8.1],
      ["V6", 6, 500, 13.4, 11],
    ],
    carre: [
      ["C1", 10, 1500, 1.8, 1.8],
      ["C2", 12, 1800, 13.2, 1.8],
    ],
  },
  menu: {
    vip: {
      Champagne: {
        "Brut réserve, 75 cl": 160,
        "Brut rosé, 75 cl": 210,
        "Blanc de blancs, 75 cl": 260,
        "Cuvée Minuit vintage, 75 cl": 480,
        "Brut réserve, magnum": 340,
        "Brut rosé, magnum": 440,
      },
      "Spirits, with mixers": {
        "French wheat vodka, 70 cl": 220,
        "French wheat vodka, magnum": 460,
        "London dry gin, 70 cl": 210,
        "Tequila reposado, 70 cl": 280,
        "Martinique aged rum, 70 cl": 240,
        "Cognac XO, 70 cl": 520,
      },
      "For the table": {
        "Fresh fruit platter": 45,
        "Twelve macarons": 36,
        "Truffle croque-monsieur": 28,
        "Carafe of pressed juice": 18,
      },
    },
    central: {
      Signatures: {
        "Velours Rouge": 17,
        "Dernier Métro": 17,
        "Pigalle Sour": 16,
        "Hibiscus spritz": 15,
      },
      Classics: {
        "French 75": 18,
        "Espresso martini": 16,
        Negroni: 15,
        "Moscow mule": 15,
        "Gin and tonic": 14,
      },
      "Wine and beer": {
        "Glass of champagne": 18,
        "Glass of Provence rosé": 10,
        "Blonde lager, 33 cl": 9,
        "Pale ale, 33 cl": 10,
      },
      "Alcohol-free": {
        "Raspberry and basil fizz": 11,
        "Ginger beer": 8,
        Cola: 7,
        "Sparkling water": 5,
      },
    },
  },
  soldOut: ["Cuvée Minuit vintage, 75 cl", "Pigalle Sour"],
  crew: {
    door: { displayName: "Samuel Okoro", nickname: "Samu" },
    waiter: { displayName: "Louise Perrin", nickname: "Lou" },
    bar: { displayName: "Nicolas Abadie", nickname: "Nico" },
  },
  programme: {
    finished: {
      title: "Jeudi Velours",
      description:
        "The weekend starts early. Slow disco, boogie and French touch from our residents, on vinyl from doors to close.",
      coverUrl: "demo/minuit-curtain",
      withTestGuest: true,
    },
    running: {
      title: "Disco Désordre",
      description:
        "Our house party, under the biggest mirror ball in Pigalle. Odile Mirage opens with Italo and rare edits, then Les Frères Satin take it through to the last record.\n\nTables are held all night. Over 18s only, with ID. Wear something that catches the light.",
      coverUrl: "demo/minuit-mirror-ball",
      withTestGuest: true,
    },
    soon: {
      title: "Rouge Néon",
      description:
        "Vocal house and late electro, with the room lit in a single colour. Salma Vertige plays an extended set, with resident Paul Ivresse warming up.\n\nOver 18s only, with ID. A touch of red is welcome.",
      coverUrl: "demo/minuit-beams",
    },
    weekends: [
      {
        title: "Cabaret Électrique",
        description:
          "The curtain goes up at midnight on dancers, drag and live synths. At two the stage becomes the dance floor. Evening wear, in your own sense of the words.",
        coverUrl: "demo/minuit-curtain",
      },
      {
        title: "Pleine Lune",
        description:
          "Deep, melodic and unhurried. Céleste Orage plays all night long, from the first drink to the first métro.",
        coverUrl: "demo/minuit-moon",
      },
      {
        title: "Minuit invite Nina Fauve",
        description:
          "Back in Paris for one night, with three hours of house and a bag of unreleased edits. The carrés beside the booth go first.",
        coverUrl: "demo/minuit-beams",
      },
      {
        title: "Paillettes",
        description:
          "Disco, funk and every chorus you know by heart. Glitter bar by the cloakroom, confetti at three.",
        coverUrl: "demo/minuit-mirror-ball",
      },
      {
        title: "Après l’Amour",
        description:
          "R&B, slow jams and amapiano with the Bisou Bisou collective. Come as a couple, or leave as one.",
        coverUrl: "demo/minuit-moon",
      },
    ],
  },
};
