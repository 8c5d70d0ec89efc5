// What the viewer meant, kept in true time and without stamps or the merge function.

/** A device's watches, named `title slot/id`. */
export const storedWatches = (phone): Set<string> =>
  new Set(
    phone.records("title").flatMap(({ id, entries = {} }) =>
      Object.keys(entries)
        .filter((key) => entries[key][1])
        .map((key) => `${id} ${key}`),
    ),
  );

const nameOf = ({ title, slot }) => `${title.id} ${slot}/`;

/**
 * With `exact`, every deletion must take just the watches that came before it in true time. When a
 * clock may jump while offline that order is unknowable, so where two devices acted unaware of each
 * other either outcome is right, and all else is held to the same standard.
 */
export function createLedger({ exact }: { exact: boolean }) {
  const watches = new Map<string, { fate: "kept" | "gone" | "either"; isFirst: boolean }>();
  /** What has happened since all devices last had everything. */
  let unsettled: { device: number; prefix: string; deletes: boolean }[] = [];
  const removed = new Set<string>();

  const isContested = (device: number, name: string, deletes: boolean) =>
    !exact &&
    unsettled.some(
      (other) =>
        other.device !== device && other.deletes !== deletes && name.startsWith(other.prefix),
    );

  function keep(device: number, name: string) {
    watches.get(name).fate = isContested(device, name, false) ? "either" : "kept";
    unsettled.push({ device, prefix: name, deletes: false });
  }

  function erase(device: number, prefix: string) {
    for (const [name, watch] of watches)
      if (name.startsWith(prefix)) watch.fate = isContested(device, name, true) ? "either" : "gone";
    unsettled.push({ device, prefix, deletes: true });
  }

  return {
    /** Notes an action by the device's watches around it, and gives the entry that `undone` takes. */
    done(device: number, action: string, item, before: Set<string>, after: Set<string>) {
      const { id } = item.title;
      if (action === "unmark") erase(device, nameOf(item));
      if (action === "remove") {
        erase(device, `${id} `);
        removed.add(id);
      } else removed.delete(id);

      const added = [...after.difference(before)];
      const isFirst = ![...before].some((name) => name.startsWith(nameOf(item)));
      for (const name of added) {
        watches.set(name, { fate: "kept", isFirst });
        keep(device, name);
      }
      return { id, added, erased: [...before.difference(after)] };
    },

    undone(device: number, { id, added, erased }) {
      removed.delete(id);
      for (const name of added) erase(device, name);
      for (const name of erased) keep(device, name);
    },

    settled: () => void (unsettled = []),

    lost: (stored: Set<string>) =>
      [...watches].filter(([name, { fate }]) => fate === "kept" && !stored.has(name)),

    resurrected: (stored: Set<string>) =>
      [...stored].filter((name) => (watches.get(name)?.fate ?? "gone") === "gone"),

    /** Titles whose last action was their removal. */
    removedTitles: () => (exact ? [...removed] : []),

    /** A story spans under a week, so all devices' first watches of an item are one viewing. */
    viewings(item, stored: Set<string>) {
      const own = [...stored].filter((name) => name.startsWith(nameOf(item)));
      const rewatches = own.filter((name) => !watches.get(name).isFirst).length;
      return rewatches + Math.min(1, own.length - rewatches);
    },
  };
}
