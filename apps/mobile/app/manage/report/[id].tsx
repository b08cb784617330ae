export { EventReportScreen as default } from "@/components/report/ReportScreen";
