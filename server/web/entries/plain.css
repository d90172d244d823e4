@import '../common/base.css';
