/** The server's and the browser's clocks start here: a Saturday, 13:20 in London. */
export const START_TIME = '2027-06-12T12:20:00Z';
