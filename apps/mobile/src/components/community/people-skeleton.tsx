import { View } from "react-native";

import { Bone, Skeleton } from "@/components/ui/skeleton";

const LINE_WIDTHS = ["85%", "60%", "75%", "50%"] as const;

/** Stands in for rows that start with an avatar. */
export function PeopleSkeleton() {
  return (
    <Skeleton className="gap-6 p-4">
      {LINE_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-3">
          <Bone style={{ width: 36, height: 36, borderRadius: 18 }} />
          <View className="flex-1 gap-2">
            <Bone className="h-3.5 w-28" />
            <Bone className="h-3" style={{ width }} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
