/** The address that a typed website opens, or null. It is never another scheme than the web's. */
export function websiteLink(website) {
  const [, scheme = 'https://', rest] =
    website
      .normalize('NFKC')
      .trim()
      .match(/^(https?:\/\/)?([\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?)$/iu) ?? [];
  return rest ? scheme.toLowerCase() + rest : null;
}
