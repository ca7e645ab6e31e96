@import './styles/layout.css';
@import './styles/controls.css';
@import './styles/player.css';
@import './styles/pairing.css';
