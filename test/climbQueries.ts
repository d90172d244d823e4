export const getOpenClimb = ({ climb }) => climb.store.getState().climb;

export const countTrackPoints = ({ services }) =>
  services.sqlite.getAll('SELECT * FROM track_points').length;

export const listNotificationTitles = ({ services }) =>
  services.notifications.shown.map(({ title }) => title);
