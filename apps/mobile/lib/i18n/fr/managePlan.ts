import type * as en from "../en/managePlan";

export const managePlan: typeof en.managePlan = {
  planEditor: {
    title: "Plan de salle",
    tables_one: "{{count}} table",
    tables_other: "{{count}} tables",
    hint: "Glissez ou touchez une table.",
    saving: "Enregistrement…",
    saved: "Tout est enregistré",
    offline: "Modifiable en ligne seulement",
    none: {
      title: "La salle est vide",
      text: "Ajoutez une table et dupliquez-la, puis placez le bar et la piste.",
    },
    area: "Zone {{label}}",
    size: "{{width, number}} × {{height, number}} m",
    position: "À {{x, number}} m de la gauche, {{y, number}} m du haut",
    overlaps: "Chevauche la table {{label}}",
    move: {
      left: "Déplacer à gauche",
      up: "Déplacer vers le haut",
      down: "Déplacer vers le bas",
      right: "Déplacer à droite",
    },
    notMoved: "{{label}} a repris sa place. {{reason}}",
    movedElsewhere: "Quelqu’un vient de déplacer {{label}}. C’est sa position qui est retenue.",
    addTable: "Nouvelle table",
    addArea: "Nouvelle zone",
    short: { addTable: "Table", addArea: "Zone" },
    newTable: "Nouvelle table",
    newArea: "Nouvelle zone",
    edit: "Modifier",
    duplicate: "Dupliquer",
    label: "Nom",
    minSpend: "Minimum de consommation (€)",
    minSpendHint: "0 pour aucun. Les réservations déjà faites gardent le leur.",
    kindLabel: "Type",
    kind: {
      dj: "DJ",
      dance_floor: "Piste",
      bar: "Bar",
      entrance: "Entrée",
      other: "Autre",
    },
    width: "Largeur (m)",
    depth: "Profondeur (m)",
    removeTable: {
      action: "Retirer la table",
      title: "Retirer la table {{label}} ?",
      text: "Elle ne pourra plus être réservée. Les soirées passées gardent leurs additions et leurs bilans.",
    },
    removeArea: {
      action: "Retirer la zone",
      title: "Retirer {{label}} ?",
      text: "La zone disparaît du plan. Les tables restent en place.",
    },
    bookedOn:
      "Cette table est réservée pour le {{day}} : transférez ou annulez d’abord cette réservation.",
    partyOn: "Un groupe de {{partySize}} a cette table le {{day}} : il lui faut autant de places.",
  },
};

export const managePlanRefusals: typeof en.managePlanRefusals = {
  label_taken: "Une autre table porte déjà ce nom.",
  table_booked: "Cette table est réservée. Transférez ou annulez d’abord la réservation.",
  seats_booked: "Un groupe plus nombreux a réservé cette table.",
  too_many_tables: "Un établissement peut compter 500 tables au maximum.",
  too_many_areas: "Un plan peut compter 100 zones au maximum.",
};

export const managePlanProblems: typeof en.managePlanProblems = {
  area_side: "Saisissez entre 1 et 100 mètres.",
};
