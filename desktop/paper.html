<!doctype html>
<!-- PaperDialog writes a statement, bill or report here. -->
<title>Jamabaki</title>
