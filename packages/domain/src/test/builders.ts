import { bookingSchema, type Booking } from "../model/booking";
import { eventSchema, type VenueEvent } from "../model/event";
import { tableSchema, type Table } from "../model/floor";
import { menuItemSchema, type MenuItem } from "../model/menuItem";
import { profileSchema, type Profile } from "../model/profile";
import { venueSchema, type Venue } from "../model/venue";
import { HOUR } from "../time";

/** Saturday 12 June 2027, 23:30 in Paris. */
export const DOORS_OPEN = Date.parse("2027-06-12T21:30:00Z");

export const aVenue = (fields: Partial<Venue> = {}) =>
  venueSchema.parse({
    id: "venue",
    name: "Le Test",
    city: "Paris",
    address: "1 rue de l’Exemple, Paris",
    phone: "+33 1 99 00 00 01",
    primaryColor: "#4B1FA8",
    accentColor: "#B388FF",
    timezone: "Europe/Paris",
    active: true,
    ...fields,
  });

export const anEvent = (fields: Partial<VenueEvent> = {}) =>
  eventSchema.parse({
    id: "event",
    venueId: "venue",
    title: "Nuit Blanche",
    description: "House until the morning.",
    startsAt: DOORS_OPEN,
    endsAt: (fields.startsAt ?? DOORS_OPEN) + 6 * HOUR,
    status: "published",
    ...fields,
  });

export const aTable = (fields: Partial<Table> = {}) =>
  tableSchema.parse({
    id: "table",
    venueId: "venue",
    label: "T1",
    seats: 4,
    category: "standard",
    minSpendCents: 0,
    x: 2,
    y: 2,
    ...fields,
  });

export const aMenuItem = (fields: Partial<MenuItem> = {}) =>
  menuItemSchema.parse({
    id: "item",
    venueId: "venue",
    tab: "central",
    section: "Beer",
    name: "Lager",
    priceCents: 800,
    available: true,
    ...fields,
  });

export const aGuest = (fields: Partial<Profile> = {}) =>
  profileSchema.parse({
    id: "guest",
    userId: fields.id ?? "guest",
    role: "guest",
    displayName: "Zoé Exemplé",
    phone: "+33 6 39 98 00 01",
    ...fields,
  });

export const aStaffMember = (role: Profile["role"], fields: Partial<Profile> = {}) =>
  aGuest({
    id: role,
    role,
    venueId: "venue",
    displayName: "Alex Témoin",
    phone: "",
    nickname: "Alex",
    ...fields,
  });

export const aBooking = (fields: Partial<Booking> = {}) =>
  bookingSchema.parse({
    id: "booking",
    venueId: "venue",
    eventId: "event",
    tableId: "table",
    tableLabel: "T1",
    minSpendCents: 0,
    guestId: "guest",
    guestName: "Zoé Exemplé",
    guestPhone: "+33 6 39 98 00 01",
    partySize: 2,
    request: "",
    status: "confirmed",
    entryCode: "ABCDEFGHJKMNPQRSTVWXYZ",
    checkedInAt: null,
    entriesCount: 0,
    createdAt: DOORS_OPEN - 48 * HOUR,
    ...fields,
  });
