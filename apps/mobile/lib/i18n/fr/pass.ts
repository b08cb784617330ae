import type * as en from "../en/pass";

export const pass: typeof en.pass = {
  pass: {
    enlarge: "Afficher le code en plein écran",
    enlargeHint: "Plein écran : glissez vers le haut",
    fullScreen: "Code d’entrée",
    tonight: "Pass de ce soir",
    arrived: "Arrivées : {{arrived}} sur {{partySize}}",
    share: {
      action: "Partager",
      title: "Partager ce pass",
      picture: "Image du pass",
      advice:
        "Vos amis qui arrivent séparément peuvent présenter cette image. Chaque scan compte pour une entrée.",
      send: "Partager l’image",
    },
    party: { action: "Modifier", title: "Votre groupe", saved: "Réservation modifiée" },
    wallet: {
      action: "Ajouter à Cartes d’Apple",
      added: "Ajouté à Cartes d’Apple",
      held: "Ce pass est déjà dans Cartes d’Apple.",
    },
  },
  reminders: {
    channel: "Rappels de réservation",
    title: "{{event}} · {{venue}}",
    body: "Ouverture des portes à {{time}}. Touchez pour afficher votre pass, table {{table}}.",
    hint: "Les notifications sont désactivées : vous ne recevrez pas de rappel. Votre réservation reste valable.",
    openSettings: "Activer les notifications",
  },
};

export const passRefusals: typeof en.passRefusals = {
  not_shared: "Impossible de partager le fichier. Libérez de l’espace et réessayez.",
  wallet_unavailable:
    "L’ajout à Cartes est indisponible pour le moment. Le QR code de l’application vous permet toujours d’entrer.",
};
