export { ParticipantsScreen as default } from "@/screens/ParticipantsScreen";
