// Browsers keep the focused field in view by themselves.
export { ScrollView as KeyboardScrollView, View as KeyboardAvoider } from "react-native";
