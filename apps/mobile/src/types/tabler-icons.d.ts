// Single-icon imports spare the bundle the 5 MB index, but the package ships no types for them.
declare module "@tabler/icons-react-native/*" {
  import type { Icon } from "@tabler/icons-react-native";

  const icon: Icon;
  export default icon;
}
