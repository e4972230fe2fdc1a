export { CourtScreen as default } from "@/screens/CourtScreen";
