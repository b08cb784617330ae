import { save, type Write } from "@banquette/domain/commands/decision";
import { tableCategorySchema } from "@banquette/domain/model/floor";
import { menuTabSchema } from "@banquette/domain/model/menuItem";
import { profileSchema } from "@banquette/domain/model/profile";
import { stableId } from "../stableId";
import { CREW_ROLES, type CrewRole, type DemoVenue } from "./demoVenue";

const cents = (euros: number) => Math.round(euros * 100);

export const crewId = (venueId: string, role: CrewRole) => stableId(venueId, "crew", role);

const areasOf = ({ venue, areas }: DemoVenue) =>
  areas.map((area) =>
    save("areas", { ...area, id: stableId(venue.id, "area", area.label), venueId: venue.id }),
  );

const tablesOf = ({ venue, tables }: DemoVenue) =>
  tableCategorySchema.options.flatMap((category) =>
    tables[category].map(([label, seats, minSpendEuros, x, y]) =>
      save("tables", {
        id: stableId(venue.id, "table", label),
        venueId: venue.id,
        label,
        seats,
        category,
        minSpendCents: cents(minSpendEuros),
        x,
        y,
        archived: false,
      }),
    ),
  );

const menuOf = ({ venue, menu, soldOut }: DemoVenue) =>
  menuTabSchema.options
    .flatMap((tab) =>
      Object.entries(menu[tab]).flatMap(([section, prices]) =>
        Object.entries(prices).map(([name, euros]) => ({ tab, section, name, euros })),
      ),
    )
    .map(({ euros, ...item }, position) =>
      save("menuItems", {
        ...item,
        id: stableId(venue.id, "item", item.tab, item.name),
        venueId: venue.id,
        priceCents: cents(euros),
        available: !soldOut.includes(item.name),
        position,
        pastPrices: [],
        archived: false,
      }),
    );

const crewOf = ({ venue, crew }: DemoVenue) =>
  CREW_ROLES.map((role) => {
    const id = crewId(venue.id, role);
    const account = { id, userId: id, role, roles: [role], venueId: venue.id };
    return save("profiles", profileSchema.parse({ ...account, ...crew[role] }));
  });

export const venueDocuments = (demo: DemoVenue): Write[] => [
  save("venues", demo.venue),
  ...areasOf(demo),
  ...tablesOf(demo),
  ...menuOf(demo),
  ...crewOf(demo),
];
