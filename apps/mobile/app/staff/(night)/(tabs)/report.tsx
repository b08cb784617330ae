export { TonightsReportScreen as default } from "@/components/report/ReportScreen";
