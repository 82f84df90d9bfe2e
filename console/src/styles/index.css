@import './theme.css';
@import './base.css';
@import './controls.css';
@import './surfaces.css';
@import './shell.css';
@import './application.css';
@import './support.css';
