import type * as en from "../en/manageEvents";

export const manageEvents: typeof en.manageEvents = {
  programme: {
    upcoming: "À venir",
    past: "Passées",
    add: "Nouvelle soirée",
    earlier: "Voir les soirées précédentes",
    status: { draft: "Brouillon", published: "Publiée", cancelled: "Annulée", ended: "Terminée" },
    none: {
      upcoming: {
        title: "Rien de prévu",
        text: "Ajoutez une soirée, puis publiez-la pour ouvrir les réservations.",
      },
      past: {
        title: "Aucune soirée passée",
        text: "Chaque soirée terminée apparaît ici avec son bilan.",
      },
    },
    event: "Soirée",
    draftNote: "Seuls les managers voient un brouillon. Publiez-le pour ouvrir les réservations.",
    booked: "Résas",
    expected: "Attendus",
    held: "Bloquées",
    edit: "Modifier",
    report: "Bilan de soirée",
    publish: "Publier",
    published: "Soirée publiée.",
    deleteDraft: {
      action: "Supprimer le brouillon",
      title: "Supprimer ce brouillon ?",
      text: "Les clients ne l’ont jamais vu. Cette action est irréversible.",
    },
    cancel: {
      action: "Annuler la soirée",
      title: "Annuler {{title}} ?",
      keep: "Maintenir la soirée",
      nobody: "Personne n’a réservé : aucun client à prévenir.",
      told_one: "{{count}} client sera prévenu et sa réservation annulée.",
      told_other: "{{count}} clients seront prévenus et leurs réservations annulées.",
      untold_one:
        "{{count}} réservation prise par l’équipe sera annulée sans notification : appelez ce client.",
      untold_other:
        "{{count}} réservations prises par l’équipe seront annulées sans notification : appelez ces clients.",
      deposits: "Il restera {{amount}} d’acomptes à rembourser, depuis le bilan de soirée.",
      final: "Cette action est irréversible.",
    },
  },
  eventForm: {
    title: "Titre",
    date: "Date",
    opens: "Début",
    closes: "Fin",
    span: "Du {{firstDay}} à {{opens}} au {{lastDay}} à {{closes}}, heure locale ({{city}})",
    moved: "Les clients qui ont réservé seront prévenus du nouvel horaire.",
    description: "Description (facultatif)",
    address: "Adresse (facultatif)",
    addressHint: "Uniquement pour une soirée hors les murs.",
    cover: "Visuel",
    coverHint: "Préférez une photo verticale ou carrée.",
    saveDraft: "Brouillon",
  },
  eventCopies: {
    title: "Répéter chaque semaine",
    text: "Chaque copie reprend les horaires, le visuel, les tables bloquées et les minimums, sans les réservations.",
    weeks: "Semaines",
    planned: "{{day}} : déjà prévue",
    publish: "Publier tout de suite",
    publishHint: "Sinon, elles restent en brouillon.",
    action_zero: "Rien à copier",
    action_one: "Créer {{count}} copie",
    action_other: "Créer {{count}} copies",
    done_one: "{{count}} copie créée.",
    done_other: "{{count}} copies créées.",
  },
  eventTables: {
    title: "Tables de la soirée",
    hint: "Bloquer des tables ou modifier les minimums",
    held: "Bloquée",
    hold: "Bloquer",
    holdHint: "Les clients la voient comme réservée.",
    noMinimum: "Sans minimum",
    usually: "{{amount}} d’habitude",
    usuallyNone: "aucun d’habitude",
    minSpend: "Minimum pour cette soirée (€)",
    minSpendHint: "Laissez vide pour garder le minimum habituel de {{amount}}.",
    noMinimumHint: "Laissez vide pour rester sans minimum.",
    wholeCategory: "Appliquer aux {{count}} tables {{category}}",
    bookedNote: "Cette table est réservée. Le client la garde, au minimum convenu.",
    none: { title: "Pas encore de tables", text: "Placez-les d’abord sur le plan de salle." },
  },
};

export const manageEventsRefusals: typeof en.manageEventsRefusals = {
  time_skipped:
    "Cette heure n’existe pas cette nuit-là, à cause du passage à l’heure d’été. Choisissez-en une autre.",
  time_passed: "Ces horaires sont déjà passés. Choisissez une date ultérieure.",
  event_locked: "Cette soirée est terminée ou annulée : elle n’est plus modifiable.",
  event_under_way: "Cette soirée a commencé. Elle ne peut plus changer de date ni être repoussée.",
  already_created:
    "Votre essai précédent a abouti et cette soirée a été publiée. Ouvrez-la depuis Soirées pour la modifier.",
  already_published: "Cette soirée vient d’être publiée. Annulez-la plutôt.",
  already_planned: "Cette soirée est déjà prévue ces semaines-là.",
};

export const manageEventsProblems: typeof en.manageEventsProblems = {
  date: "Choisissez une date de ce siècle.",
  time: "Choisissez une heure, comme 23:00.",
};
