// Metro selects the .ios or the .android file. Both have these exports.
export * from './widgets.ios';
