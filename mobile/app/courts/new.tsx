export { SubmitCourtScreen as default } from "@/screens/SubmitCourtScreen";
