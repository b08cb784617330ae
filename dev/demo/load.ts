import type { Dependencies } from "@banquette/functions/dependencies";
import { untilFunctionsKeepUp } from "../stack/ping";
import { addMissing } from "./addMissing";
import { addGuests } from "./guests";
import { addNights } from "./nights/addNights";
import { addStaff } from "./staff";
import { casaDourada } from "./venues/casaDourada";
import { venueDocuments } from "./venues/documents";
import { halleNeun } from "./venues/halleNeun";
import { minuitPasse } from "./venues/minuitPasse";

const VENUES = [minuitPasse, halleNeun, casaDourada];

/** Adds whatever is missing and changes nothing that exists, so it runs at every start. */
export async function loadDemoData(dependencies: Dependencies): Promise<void> {
  const [[testGuest]] = await Promise.all([
    addGuests(dependencies),
    addStaff(dependencies),
    addMissing(dependencies, VENUES.flatMap(venueDocuments)),
  ]);
  await Promise.all(VENUES.map((venue) => addNights(dependencies, venue, testGuest)));
  await untilFunctionsKeepUp();
}
