import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { Icon } from "@tabler/icons-react-native";
import IconAntenna from "@tabler/icons-react-native/IconAntenna";
import IconArchive from "@tabler/icons-react-native/IconArchive";
import IconArmchair from "@tabler/icons-react-native/IconArmchair";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import IconClock24 from "@tabler/icons-react-native/IconClock24";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import IconFlame from "@tabler/icons-react-native/IconFlame";
import IconHourglass from "@tabler/icons-react-native/IconHourglass";
import IconMasksTheater from "@tabler/icons-react-native/IconMasksTheater";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconPlayerTrackNext from "@tabler/icons-react-native/IconPlayerTrackNext";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import IconRun from "@tabler/icons-react-native/IconRun";
import IconSofa from "@tabler/icons-react-native/IconSofa";
import IconStar from "@tabler/icons-react-native/IconStar";
import IconStars from "@tabler/icons-react-native/IconStars";
import IconTicket from "@tabler/icons-react-native/IconTicket";
import IconTimeline from "@tabler/icons-react-native/IconTimeline";

import type { AchievementKey } from "@tracker/library/stats/achievements";

type Look = [icon: Icon, name: MessageDescriptor, task: MessageDescriptor];

export const ACHIEVEMENT_LOOKS: Record<AchievementKey, Look> = {
  openingNight: [IconTicket, msg`Opening Night`, msg`Watch a movie`],
  regular: [IconArmchair, msg`Regular`, msg`Watch 25 movies`],
  cinephile: [IconMovie, msg`Cinephile`, msg`Watch 100 movies`],
  archivist: [IconArchive, msg`Archivist`, msg`Watch 500 movies`],
  pilot: [IconDeviceTv, msg`Pilot`, msg`Watch an episode`],
  syndicated: [IconAntenna, msg`Syndicated`, msg`Watch 100 episodes`],
  longRunner: [IconRun, msg`Long Runner`, msg`Watch 1,000 episodes`],
  roundTheClock: [IconClock24, msg`Round the Clock`, msg`Watch for 24 hours in all`],
  devoted: [IconHourglass, msg`Devoted`, msg`Watch for 1,000 hours in all`],
  finale: [IconFlag, msg`Finale`, msg`Finish a show that has ended`],
  completionist: [IconChecks, msg`Completionist`, msg`Finish 10 shows that have ended`],
  doubleFeature: [IconCopy, msg`Double Feature`, msg`See 2 new movies in one day`],
  oneMore: [IconPlayerTrackNext, msg`Just One More`, msg`See 6 new episodes in one day`],
  dailyHabit: [IconFlame, msg`Daily Habit`, msg`Watch something 7 days running`],
  omnivore: [IconMasksTheater, msg`Omnivore`, msg`Watch titles in 10 genres`],
  timeTraveler: [IconTimeline, msg`Time Traveler`, msg`Watch titles from 6 decades`],
  encore: [IconRepeat, msg`Encore`, msg`Rewatch a movie or an episode`],
  comfortShow: [IconSofa, msg`Comfort Show`, msg`Rewatch a whole series`],
  firstVerdict: [IconStar, msg`First Verdict`, msg`Rate a title`],
  critic: [IconStars, msg`Critic`, msg`Rate 50 titles`],
};
