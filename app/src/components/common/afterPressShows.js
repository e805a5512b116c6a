// A phone has had the pressed look since the finger went down.
export const afterPressShows = (_event, work) => work();
