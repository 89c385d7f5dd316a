export { default } from '../../frontend/babel.config.js';
