/** The files that `npm run screenshots` writes beside the pictures. */
export const AXE_REPORT_NAME = 'axe-violations.txt';
export const LAYOUT_REPORT_NAME = 'layout-warnings.txt';
