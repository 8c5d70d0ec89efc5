import { BlockedScreen } from "./blocked-screen";
import { CommunityScreen } from "./community-screen";
import { ThreadScreen } from "./discussions/thread-screen";
import { PublicListScreen } from "./lists/public-list-screen";
import { ModerationScreen } from "./moderation/moderation-screen";

/** Loaded as one piece: what several pieces share, Metro moves into the launch. */
export const SCREENS = {
  community: CommunityScreen,
  list: PublicListScreen,
  thread: ThreadScreen,
  moderation: ModerationScreen,
  blocked: BlockedScreen,
};
