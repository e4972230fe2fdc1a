export { LeagueScreen as default } from "@/screens/LeagueScreen";
