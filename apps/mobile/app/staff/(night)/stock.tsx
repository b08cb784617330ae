export { StockScreen as default } from "@/components/bar/StockScreen";
