// Announcements and newsletters: the feed, the reader, and staff's composer and delivery reports.
export { default as LatestNews } from './components/LatestNews';
export { useLatestPosts } from './hooks/useLatestPosts';
