import { Platform } from "react-native";
import { z } from "zod";

// The page's security policy forbids generated code, and would report Zod's attempt at it.
z.config({ jitless: Platform.OS === "web" });
