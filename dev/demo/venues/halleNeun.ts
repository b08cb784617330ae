import type { DemoVenue } from "./demoVenue";

export const halleNeun: DemoVenue = {
  venue: {
    id: "6f1c1a52-3b0e-4c7a-9d41-0a5e8b7c1002",
    name: "Halle Neun",
    city: "Berlin",
    address: "Am Turbinenufer 9, 10245 Berlin",
    phone: "+49 30 23125909",
    logoUrl: "demo/halle-logo",
    primaryColor: "#1531C8",
    accentColor: "#C4F82A",
    timezone: "Europe/Berlin",
    active: true,
  },
  areas: [
    { label: "DJ", kind: "dj", x: 7.1, y: 1.4, width: 5, height: 2 },
    { label: "Dance floor", kind: "dance_floor", x: 7.1, y: 7.6, width: 7.6, height: 9 },
    { label: "Bar", kind: "bar", x: 1.5, y: 7.6, width: 2.2, height: 9 },
    { label: "Entrance", kind: "entrance", x: 2.4, y: 19.9, width: 4, height: 1.4 },
    { label: "Cloakroom", kind: "other", x: 7.6, y: 19.9, width: 5, height: 1.4 },
  ],
  tables: {
    standard: [
      ["T1", 4, 120, 1.5, 14],
      ["T2", 4, 120, 4.2, 14],
      ["T3", 6, 180, 6.9, 14],
      ["T4", 4, 120, 9.6, 14],
      ["T5", 2, 60, 1.5, 16.8],
      ["T6", 4, 100, 4.2, 16.8],
      ["T7", 4, 100, 6.9, 16.8],
      ["T8", 4, 100, 9.6, 16.8],
    ],
    vip: [
      ["V1", 6, 400, 13.4, 5.3],
      ["V2", 6, 350, 13.4, 8.3],
      ["V3", 6, 350, 13.4, 11.3],
      ["V4", 8, 450, 13.4, 14.3],
    ],
    carre: [
      ["C1", 10, 1000, 13.2, 1.9],
      ["C2", 12, 800, 13.2, 18],
    ],
  },
  menu: {
    vip: {
      "Sekt and champagne": {
        "Riesling Sekt brut, 75 cl": 65,
        "Pét-nat rosé, 75 cl": 70,
        "Champagne brut, 75 cl": 140,
        "Champagne brut, magnum": 295,
      },
      "Spirits, with mixers": {
        "Rye vodka, 70 cl": 150,
        "Berlin dry gin, 70 cl": 165,
        "Mezcal joven, 70 cl": 210,
        "Dark rum, 70 cl": 160,
        "Single malt, 70 cl": 240,
        "Herbal bitters, 70 cl": 120,
      },
      "For the table": {
        "Bucket of six pils": 28,
        "Bucket of six mate": 26,
        "Frozen grapes and melon": 22,
        "Warm pretzels": 14,
      },
    },
    central: {
      "Long drinks": {
        "Vodka mate": 10,
        "Gin and tonic": 11,
        "Mezcal paloma": 13,
        "Basil smash": 12,
        "Whisky highball": 11,
      },
      "Beer and wine": {
        "Pils, 33 cl": 4.5,
        "Helles, 50 cl": 5.5,
        "Berliner Weisse": 5.5,
        "Sekt on ice": 7,
        "Riesling spritzer": 6.5,
      },
      Shots: { Mexikaner: 3.5, "Peppermint schnapps": 3.5, "Tequila blanco": 4.5 },
      "Alcohol-free": {
        "Iced mate": 4.5,
        "Rhubarb spritzer": 4,
        "Alcohol-free pils": 4.5,
        "Still water": 3,
      },
    },
  },
  soldOut: ["Pét-nat rosé, 75 cl", "Berliner Weisse"],
  crew: {
    door: { displayName: "Henrike Stahl", nickname: "Henni" },
    waiter: { displayName: "Oskar Wendt", nickname: "Ossi" },
    bar: { displayName: "Franziska Roth", nickname: "Franzi" },
  },
  programme: {
    running: {
      title: "Starkstrom",
      description:
        "Straight techno in the old turbine hall. Ada Kessel, Nullpunkt (live) and Rotor 9 on four stacks of speakers and a new laser rig.\n\nNo photos on the floor. Over 21s only. Our awareness team wears green.",
      coverUrl: "demo/halle-lasers",
    },
    soon: {
      title: "Tunnelblick",
      description:
        "Hypnotic, stripped back and very long. Jule Ferro and Kaltlicht go back to back until the lights come on.\n\nNo photos on the floor. Over 21s only.",
      coverUrl: "demo/halle-tunnel",
    },
    weekends: [
      {
        title: "Tiefenrausch",
        description:
          "Dub techno and low frequencies, with a modular live set from Marit Echo at two. Earplugs are free at the bar.",
        coverUrl: "demo/halle-waves",
        withTestGuest: true,
      },
      {
        title: "Flutlicht",
        description:
          "Trance, breaks and hands in the air. Three crews share the booth, and the skylights open at sunrise.",
        coverUrl: "demo/halle-beams",
      },
      {
        title: "Säurebad",
        description:
          "Acid from Chicago to the Spree, played on the original machines. Two live sets and no laptops.",
        coverUrl: "demo/halle-lasers",
      },
      {
        title: "Nachtschicht",
        description:
          "Our residents clock in for four hours each. The running order is posted at the door, and nowhere else.",
        coverUrl: "demo/halle-tunnel",
      },
      {
        title: "Neun Records Label Night",
        description:
          "The whole roster in one room for the new compilation. Test pressings are on sale at the cloakroom while they last.",
        coverUrl: "demo/halle-beams",
      },
    ],
  },
};
