import type { Language } from "@banquette/domain/language";
import type { NoticeKind } from "@banquette/domain/model/notice";

type Facts = Record<"venue" | "event" | "table" | "start", string>;
type Label = "address" | "party" | "minimum" | "request" | "phone";

interface Words {
  greeting: (name: string) => string;
  labels: Record<Label, string>;
  kinds: Record<NoticeKind, (facts: Facts) => { subject: string; news: string }>;
}

export const noticeWords: Record<Language, Words> = {
  en: {
    greeting: (name) => `Hello ${name},`,
    labels: {
      address: "Address:",
      party: "Party size:",
      minimum: "Minimum spend:",
      request: "Your request:",
      phone: "To reach the venue:",
    },
    kinds: {
      booking_confirmed: ({ venue, event, table, start }) => ({
        subject: `Your table is booked: ${event}`,
        news: `Table ${table} is yours for ${event} at ${venue}. Doors open on ${start}. Your pass is in the Banquette app, under Bookings.`,
      }),
      event_moved: ({ venue, event, table, start }) => ({
        subject: `New start time: ${event}`,
        news: `${event} at ${venue} now starts on ${start}. Table ${table} is still yours, and your pass still works.`,
      }),
      event_cancelled: ({ venue, event, table, start }) => ({
        subject: `Event cancelled: ${event}`,
        news: `We’re sorry: ${venue} has cancelled ${event}, planned for ${start}. Your booking of table ${table} is cancelled with it.`,
      }),
      cancelled_by_venue: ({ venue, event, table, start }) => ({
        subject: `Your booking was cancelled: ${event}`,
        news: `${venue} has cancelled your booking of table ${table} for ${event}, on ${start}. Your pass no longer works.`,
      }),
      no_show: ({ venue, event, table, start }) => ({
        subject: `Your table was released: ${event}`,
        news: `Your party had not arrived for ${event}, on ${start}, so ${venue} has released table ${table}. Your pass no longer works.`,
      }),
    },
  },
  fr: {
    greeting: (name) => `Bonjour ${name},`,
    labels: {
      address: "Adresse\u00a0:",
      party: "Nombre de personnes\u00a0:",
      minimum: "Minimum de consommation\u00a0:",
      request: "Votre demande\u00a0:",
      phone: "Pour joindre l’établissement\u00a0:",
    },
    kinds: {
      booking_confirmed: ({ venue, event, table, start }) => ({
        subject: `Votre table est réservée : ${event}`,
        news: `${venue} vous réserve la table ${table} pour ${event}. Ouverture des portes le ${start}. Votre pass est dans l’application Banquette, avec vos réservations.`,
      }),
      event_moved: ({ venue, event, table, start }) => ({
        subject: `Nouvel horaire : ${event}`,
        news: `${venue} a déplacé la soirée ${event} au ${start}. La table ${table} vous reste réservée et votre pass reste valable.`,
      }),
      event_cancelled: ({ venue, event, table, start }) => ({
        subject: `Soirée annulée : ${event}`,
        news: `Nous sommes désolés\u00a0: ${venue} a annulé la soirée ${event}, prévue le ${start}. Votre réservation de la table ${table} est donc annulée.`,
      }),
      cancelled_by_venue: ({ venue, event, table, start }) => ({
        subject: `Votre réservation est annulée : ${event}`,
        news: `${venue} a annulé votre réservation de la table ${table} pour ${event}, le ${start}. Votre pass n’est plus valable.`,
      }),
      no_show: ({ venue, event, table, start }) => ({
        subject: `Votre table a été libérée : ${event}`,
        news: `Votre groupe ne s’étant pas présenté pour ${event}, le ${start}, ${venue} a libéré la table ${table}. Votre pass n’est plus valable.`,
      }),
    },
  },
};
