' Commands that apply to the loaded document as a whole.
Option Explicit

Global document As Object
Dim isPasswordRequested As Boolean

Function LoadDocument(url As String, filterName As String, filterOptions As String) As String
  Dim handler As Object, options, argument, loadedFilterName As String
  handler = CreateUnoListener("Interaction_", "com.sun.star.task.XInteractionHandler")
  options = Array( _
    CreateProperty("Hidden", True), _
    CreateProperty("MacroExecutionMode", com.sun.star.document.MacroExecMode.NEVER_EXECUTE), _
    CreateProperty("UpdateDocMode", com.sun.star.document.UpdateDocMode.NO_UPDATE), _
    CreateProperty("InteractionHandler", handler))
  If filterName <> "" Then
    ReDim Preserve options(5)
    options(4) = CreateProperty("FilterName", filterName)
    options(5) = CreateProperty("FilterOptions", filterOptions)
  End If

  isPasswordRequested = False
  document = LoadComponent(url, options)
  If Not IsNull(document) Then
    For Each argument In document.getArgs()
      If argument.Name = "FilterName" Then loadedFilterName = argument.Value
    Next
  End If
  LoadDocument = "{" & FormatMember("filterName", FormatString(loadedFilterName)) & "," & _
    FormatMember("isPasswordRequested", FormatBoolean(isPasswordRequested)) & "}"
End Function

' Returns Nothing for a damaged file, which some filters report with an exception.
Function LoadComponent(url As String, options) As Object
  On Error Resume Next
  LoadComponent = Nothing
  LoadComponent = StarDesktop.loadComponentFromURL(url, "_blank", 0, options)
End Function

Sub Interaction_handle(request)
  Dim continuation
  For Each continuation In request.getContinuations()
    If HasUnoInterfaces(continuation, "com.sun.star.task.XInteractionPassword") Then isPasswordRequested = True
    If HasUnoInterfaces(continuation, "com.sun.star.task.XInteractionAbort") Then continuation.select()
  Next
End Sub

Sub DispatchCommand(url As String, options)
  Dim dispatcher As Object
  dispatcher = CreateUnoService("com.sun.star.frame.DispatchHelper")
  dispatcher.executeDispatch(document.getCurrentController().getFrame(), url, "", 0, options)
End Sub

Sub AcceptChanges
  If Not document.getRedlines().hasElements() Then Exit Sub
  DispatchCommand(".uno:AcceptAllTrackedChanges", Array())
  ' The command does nothing in a protected document, whose deletions are hidden instead.
  document.RedlineDisplayType = com.sun.star.document.RedlineDisplayType.INSERTED
End Sub

' Writer omits an inline shape, such as a rotated picture, if its anchor point is outside the page.
' That point is on the baseline, at the shape's left margin.
Sub KeepShapeAnchorsOnPage
  Dim shape, pageStyles As Object, style As Object, styleName As String
  pageStyles = document.getStyleFamilies().getByName("PageStyles")
  For Each shape In document.getDrawPage()
    styleName = ""
    If shape.AnchorType = com.sun.star.text.TextContentAnchorType.AS_CHARACTER And shape.ShapeType <> "FrameShape" Then
      styleName = shape.getAnchor().PageStyleName
    End If
    If pageStyles.hasByName(styleName) Then
      style = pageStyles.getByName(styleName)
      If shape.LeftMargin < -style.LeftMargin Then shape.LeftMargin = -style.LeftMargin
      If shape.BoundRect.Height > style.Height - style.TopMargin - style.BottomMargin Then
        shape.VertOrient = com.sun.star.text.VertOrientation.LINE_TOP
      End If
    End If
  Next
End Sub

' The option is set in the configuration, because filter data would replace all the other defaults.
Sub ExportText(url As String, shouldReduceImages As Boolean)
  Dim settings As Object
  settings = CreateUnoService("com.sun.star.configuration.ConfigurationProvider").createInstanceWithArguments( _
    "com.sun.star.configuration.ConfigurationUpdateAccess", _
    Array(CreateProperty("nodepath", "/org.openoffice.Office.Common/Filter/PDF/Export")))
  settings.setPropertyValue("ReduceImageResolution", shouldReduceImages)
  settings.commitChanges()
  document.storeToURL(url, Array(CreateProperty("FilterName", "writer_pdf_Export")))
End Sub

Sub CloseDocument
  If Not IsNull(document) Then document.close(True)
  document = Nothing
End Sub

Function ListLocales() As String
  Dim locales, index As Long
  locales = CreateUnoService("com.sun.star.i18n.LocaleData").getAllInstalledLocaleNames()
  Dim tags(UBound(locales)) As String
  For index = 0 To UBound(locales)
    tags(index) = FormatString(locales(index).Language & "-" & locales(index).Country)
  Next
  ListLocales = "[" & Join(tags, ",") & "]"
End Function
