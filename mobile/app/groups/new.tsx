export { NewGroupScreen as default } from "@/screens/NewGroupScreen";
