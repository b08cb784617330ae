export { VenuePickerScreen as default } from "@/components/venues/VenuePickerScreen";
