/** Must equal the widget's `name` in both widget plugins in app.json. */
export const WIDGET_NAME = 'SessionWidget';
