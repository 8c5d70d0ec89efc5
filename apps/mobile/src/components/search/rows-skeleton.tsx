import { View } from "react-native";

import { Bone, Skeleton } from "@/components/ui/skeleton";

const NAME_WIDTHS = ["55%", "40%", "65%", "45%"] as const;

/** Stands in for a list of title rows. */
export function RowsSkeleton() {
  return (
    <Skeleton>
      {NAME_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-3 px-4 py-2">
          <Bone style={{ width: 44, height: 66 }} />
          <View className="flex-1 gap-2">
            <Bone className="h-4" style={{ width }} />
            <Bone className="h-3 w-24" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
