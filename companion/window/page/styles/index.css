/* Colours, sizes and the type classes come from the phone app's tokens, in /tokens.css. */
@import './base.css';
@import './controls.css';
@import './parts.css';
@import './screens.css';
