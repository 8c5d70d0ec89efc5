const MAX_ADDRESS_LENGTH = 2000;
const TRACKING_PARAMETER = /^(?:utm_|at_|ns_|mc_)|^(?:fbclid|gclid|ocid|cmpid|ito)$/i;
const TRACKING_IMAGE =
  /(?:^|[/._-])(?:pixel|tracking|beacon|1x1|spacer|stats?|feedburner|feedblitz|doubleclick|emoji|gravatar)(?:[/._-]|$)|\.gif$/i;

/** An absolute http(s) address without campaign parameters; undefined for any other link. */
export function webAddress(link: string | undefined, base?: string): string | undefined {
  const url = link?.trim() ? URL.parse(link.trim(), base) : null;
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return undefined;
  const tracking = [...url.searchParams.keys()].filter((name) => TRACKING_PARAMETER.test(name));
  for (const name of tracking) url.searchParams.delete(name);
  return url.href.length <= MAX_ADDRESS_LENGTH ? url.href : undefined;
}

/** The first link that is a picture worth showing, rather than a counter of readers. */
export function pictureAddress(links: (string | undefined)[], base?: string) {
  return links
    .flatMap((link) => webAddress(link, base) ?? [])
    .find((address) => !TRACKING_IMAGE.test(address.replace(/\?.*/, "")));
}

/** Equal for the spellings of one page's address. */
export function pageKey(address: string): string {
  const { host, pathname, searchParams } = new URL(address);
  searchParams.sort();
  return `${host.replace(/^(?:www|m|amp)\./, "")}${pathname.replace(/\/+$/, "")}?${searchParams}`;
}
