export { NewLeagueScreen as default } from "@/screens/NewLeagueScreen";
