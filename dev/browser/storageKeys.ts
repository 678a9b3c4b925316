/** End-to-end tests set this localStorage key to point the preview at their own server. */
export const API_URL_KEY = 'jobslip.apiUrl';
