<!doctype html>
<!-- Lets dev/browser reach this origin's storage while the app is not running. -->
<link rel="icon" href="data:," />
