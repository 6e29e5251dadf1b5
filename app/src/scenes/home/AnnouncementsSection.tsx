export function AnnouncementsSection() {
  return null;
}
