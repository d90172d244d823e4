@import '../common/base.css';

h1 {
  font-size: 1.75rem;
}

.button {
  flex: none;
  padding: 0 22px;
}

.button.is-primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--background);
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
  background: var(--elevated);
}

.ridges {
  background: linear-gradient(#3f7bb8, #c9ddec 50%);
  fill: #8a9fb5;
}

.ridges :nth-child(2) {
  fill: #5f7c8e;
}

.ridges :nth-child(3) {
  fill: #3c5a5c;
}

.ridges :nth-child(4) {
  fill: #1e312b;
}
