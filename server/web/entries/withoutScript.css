/* Linked from a noscript element, after the page's own stylesheet. */
#root .needs-script {
  display: none;
}

#root .without-script {
  display: block;
}

#root .page.has-map {
  width: auto;
  margin: 0 auto;
}
