import type { Language } from "@banquette/domain/language";

const en = {
  description: "Table booking",
  table: "Table",
  event: "Event",
  date: "Date",
  hours: "Hours",
  guest: "Name",
  partySize: "People",
  address: "Address",
  request: "Request",
  changes: "Changes",
  changesText: "This pass does not update itself. The Banquette app has the latest details.",
};

export const passWords: Record<Language, typeof en> = {
  en,
  fr: {
    description: "Réservation de table",
    table: "Table",
    event: "Soirée",
    date: "Date",
    hours: "Horaires",
    guest: "Nom",
    partySize: "Personnes",
    address: "Adresse",
    request: "Demande",
    changes: "Modifications",
    changesText: "Ce pass ne se met pas à jour. Les dernières infos sont dans l’app Banquette.",
  },
};
