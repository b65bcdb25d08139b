@import './styles/base.css';
@import './styles/controls.css';
@import './styles/layout.css';
@import './styles/doorway.css';
@import './styles/figures.css';
@import './styles/tables.css';
