import type * as en from "../en/venues";

export const venues: typeof en.venues = {
  venues: {
    title: "On sort où ce soir ?",
    choose: "Choisir un club",
    search: "Rechercher un club ou une ville",
    current: "Actuel",
    switchFrom: "{{name}} : changer de club",
    none: {
      title: "Pas encore de clubs",
      text: "Les clubs apparaissent ici dès qu’ils ouvrent leurs réservations.",
    },
    noMatch: {
      title: "Aucun club trouvé",
      text: "Vérifiez l’orthographe ou essayez le nom d’une ville.",
    },
    noMenu: {
      title: "Pas encore de carte",
      text: "Elle apparaîtra ici dès que le club l’aura ajoutée.",
    },
  },
  events: {
    tonight: "Ce soir",
    onNow: "En cours",
    none: {
      title: "Aucune soirée à venir",
      text: "Les soirées apparaissent ici dès qu’elles sont annoncées.",
    },
    venueGone: {
      title: "Ce club n’est plus proposé",
      text: "Vos réservations restent dans l’onglet Résas.",
    },
    otherVenues: "Voir d’autres clubs",
    about: "À propos de la soirée",
    localTime: "Heure locale ({{city}})",
    cancelled: "Cette soirée a été annulée.",
    ended: "Cette soirée est terminée.",
    noMaps: "Aucune application de navigation n’a pu ouvrir cette adresse.",
    book: "Réserver une table",
    tablesLeft_one: "{{count}} table libre",
    tablesLeft_other: "{{count}} tables libres",
    full: "Complet",
    seePlan: "Voir le plan",
    from: "Minimum dès {{amount}}",
    yourTable: "La table {{label}} est à vous",
  },
};
