import { colors } from "./colors";

export default { theme: { extend: { colors } } };
