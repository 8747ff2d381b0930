export const calendarEndpoints = {};
