import type * as en from "../en/language";

export const language: typeof en.language = {
  language: {
    title: "Langue",
    device: "Langue de l’appareil",
    notSaved:
      "Cet appareil n’a pas pu enregistrer votre choix. Il vaut jusqu’à la fermeture de l’application.",
  },
};
