import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { Icon } from "@tabler/icons-react-native";
import IconAward from "@tabler/icons-react-native/IconAward";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import IconDeviceTvOld from "@tabler/icons-react-native/IconDeviceTvOld";
import IconFlame from "@tabler/icons-react-native/IconFlame";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconMasksTheater from "@tabler/icons-react-native/IconMasksTheater";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconNews from "@tabler/icons-react-native/IconNews";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import IconTicket from "@tabler/icons-react-native/IconTicket";
import IconUserStar from "@tabler/icons-react-native/IconUserStar";

import type { SectionId } from "@/state/home/layout";

export const SECTIONS: Record<SectionId, { name: MessageDescriptor; icon: Icon }> = {
  upNext: { name: msg`Up Next`, icon: IconPlayerPlay },
  comingUp: { name: msg`Coming up`, icon: IconCalendarEvent },
  buzz: { name: msg`Buzz`, icon: IconNews },
  featured: { name: msg`Featured today`, icon: IconAward },
  picks: { name: msg`Picks for you`, icon: IconSparkles },
  trending: { name: msg`Trending`, icon: IconFlame },
  because: { name: msg`Because you watched`, icon: IconHistory },
  upcoming: { name: msg`Upcoming`, icon: IconTicket },
  people: { name: msg`From people you follow`, icon: IconUserStar },
  services: { name: msg`On your services`, icon: IconDeviceTv },
  popularShows: { name: msg`Popular shows`, icon: IconDeviceTvOld },
  popularMovies: { name: msg`Popular movies`, icon: IconMovie },
  spotlight: { name: msg`Genre of the day`, icon: IconMasksTheater },
};
