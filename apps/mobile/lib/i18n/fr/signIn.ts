import type * as en from "../en/signIn";

export const signIn: typeof en.signIn = {
  signIn: {
    action: "Se connecter",
    sendCode: "Envoyer le code",
    name: "Prénom et nom",
    phone: "Téléphone",
    phoneHint: "Il sert à retrouver votre réservation à l’entrée.",
    email: "E-mail",
    password: {
      title: "Bienvenue",
      text: "Connectez-vous ou créez un compte pour réserver une table et retrouver vos pass.",
      passwordLabel: "Mot de passe",
      offer: "Utiliser un mot de passe",
    },
    code: {
      title: "Connexion par code",
      text: "Vous recevrez 6 chiffres par e-mail. Pas besoin de mot de passe.",
      offer: "Recevoir un code",
    },
    create: {
      title: "Créez votre compte",
      text: "Vous recevrez un code par e-mail pour vérifier votre adresse.",
      passwordLabel: "Mot de passe (facultatif)",
      offer: "Créer un compte",
    },
    reset: {
      title: "Changer de mot de passe",
      text: "Choisissez-le, puis confirmez-le avec le code reçu par e-mail.",
      passwordLabel: "Nouveau mot de passe",
      offer: "Mot de passe oublié ?",
    },
    check: {
      title: "Consultez vos e-mails",
      text: "Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.",
      label: "Code à 6 chiffres",
      resend: "Renvoyer un code",
      resent: "Un nouveau code est en route.",
      changeAddress: "Changer d’adresse",
    },
    contact: {
      title: "À quel nom ?",
      text: "L’établissement a besoin d’un nom et d’un téléphone pour garder votre table.",
    },
  },
  staffSignIn: {
    title: "Connexion équipe",
    text: "Utilisez l’identifiant fourni par votre manager.",
    identifier: "Identifiant",
    forgotten: "Un oubli ? Votre manager peut en définir un nouveau.",
    deactivated: "Ce compte a été désactivé. Adressez-vous à votre manager.",
    password_reset:
      "Votre mot de passe a été modifié. Reconnectez-vous : tout ce qui est en attente sera envoyé.",
  },
  profile: {
    welcome: "Bienvenue",
    invitation: "Connectez-vous pour réserver et retrouver vos pass.",
    app: "Application",
    switchVenue: "Changer de club",
    signOut: "Se déconnecter",
    signOutTitle: "Se déconnecter ?",
    signOutText:
      "Vos pass seront retirés de cet appareil. Il vous faudra du réseau pour les récupérer.",
  },
};

export const signInRefusals: typeof en.signInRefusals = {
  wrong_credentials: "Ces identifiants ne correspondent à aucun compte. Vérifiez-les et réessayez.",
  wrong_code: "Ce n’est pas le code de notre dernier e-mail.",
  code_expired: "Ce code n’est plus valable. Demandez-en un nouveau.",
  too_many_attempts: "Trop de tentatives. Patientez un peu, puis réessayez.",
  mail_failed: "Impossible d’envoyer l’e-mail. Vérifiez l’adresse ou réessayez dans un instant.",
};
