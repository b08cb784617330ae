import type * as en from "../en/door";

export const door: typeof en.door = {
  door: {
    entered: "Entrées",
    counter: "Entrées : {{entered}} sur {{booked}}",
    listLive: "Liste à jour",
    listUpdated: "Liste mise à jour à {{time}}",
    listMissing: "Liste non chargée",
    torchOn: "Allumer la lampe",
    torchOff: "Éteindre la lampe",
    guestList: "Liste",
    typeCode: "Saisir un code",
    code: "Code d’entrée",
    codeShape: "Le code compte {{length}} lettres et chiffres, sous le QR code.",
    checkCode: "Vérifier le code",
    lastScan: "Dernier scan",
    lastEntry: "Dernière entrée à {{time}}, par {{nickname}}",
    fromStoredList: "D’après la liste enregistrée",
    undo: "Annuler",
    allIn: "Tous",
    reentry: "Retour",
    admit: "Valider",
    letIn: "Accepter",
    turnAway: "Refuser",
    unknownAdvice:
      "La réservation date peut-être d’après la coupure de réseau. Vérifiez l’établissement et la date sur le pass.",
    serverAgrees: "Vérification faite en ligne : ce pass est valide.",
    filter: { all: "Tous", expected: "Attendus", arrived: "Arrivés" },
    verdict: {
      valid: "Valide {{tally}}",
      reentry: "De retour",
      already_entered: "Déjà entrés ({{tally}})",
      wrong_event: "Autre soirée",
      cancelled: "Résa annulée",
      booking_closed: "Table clôturée",
      unknown_code: "Pass inconnu ici",
      undecided: "Absent de la liste de ce téléphone",
      undone: "Entrée annulée",
      turned_away: "Entrée refusée",
      not_checked_in: "Pas encore entrés",
      not_saved: "Scan non enregistré",
      not_allowed: "Scan non autorisé ici",
      not_found: "Soirée introuvable",
      invalid_input: "Code illisible",
    },
    camera: {
      unasked: {
        title: "Scannez les pass avec la caméra",
        text: "Elle lit les QR codes et n’enregistre rien.",
        action: "Autoriser la caméra",
      },
      denied: {
        title: "La caméra est désactivée",
        text: "Autorisez-la dans les réglages. En attendant, saisissez les codes.",
        action: "Ouvrir les réglages",
      },
      blocked: {
        title: "La caméra est désactivée",
        text: "Autorisez-la pour ce site dans votre navigateur. En attendant, saisissez les codes.",
        action: "Réessayer",
      },
      unavailable: {
        title: "La caméra n’a pas démarré",
        text: "Une autre application l’utilise peut-être. Vous pouvez toujours saisir les codes.",
        action: "Réessayer",
      },
    },
  },
};

export const doorRefusals: typeof en.doorRefusals = {
  already_entered: "Tout le groupe est déjà entré.",
  wrong_event: "Ce pass concerne une autre soirée.",
  cancelled: "Cette réservation a été annulée.",
  booking_closed: "Cette table est clôturée, ou sa réservation a été annulée.",
  unknown_code: "Ce code ne correspond à aucune réservation de l’établissement.",
  not_checked_in: "Ce groupe n’a pas encore été enregistré à l’entrée.",
};
