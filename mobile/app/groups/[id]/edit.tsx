export { EditGroupScreen as default } from "@/screens/EditGroupScreen";
