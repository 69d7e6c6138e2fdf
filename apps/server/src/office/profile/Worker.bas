' Runs inside LibreOffice and executes the commands of macroChannel.ts.
' A request is an 8-digit length followed by tab-separated fields. A reply is one line of JSON.
' Both are ASCII.
Option Explicit

Const LENGTH_DIGIT_COUNT = 8

Dim connection As Object
Dim document As Object
Dim isPasswordRequested As Boolean

Sub Main
  On Error GoTo Disconnected
  Dim connector As Object
  connector = CreateUnoService("com.sun.star.connection.Connector")
  connection = connector.connect("pipe,name=" & Environ("PIPE_NAME"))
  Do
    WriteLine(RunCommand(Split(ReadText(CLng(ReadText(LENGTH_DIGIT_COUNT))), Chr(9))))
  Loop
Disconnected:
  StarDesktop.terminate()
End Sub

Function RunCommand(fields) As String
  On Error GoTo Failed
  Dim result As String
  result = "null"
  Select Case fields(0)
    Case "listLocales": result = ListLocales()
    Case "loadDocument": result = LoadDocument(fields(1), fields(2), fields(3))
    Case "acceptChanges": AcceptChanges()
    Case "describeSheets": result = DescribeSheets()
    Case "widenColumns": WidenColumns()
    Case "hasManualColumnBreak": result = HasManualColumnBreak(GetSheet(fields(1)))
    Case "clearPrintAreas": GetSheet(fields(1)).setPrintAreas(Array())
    Case "fitSheet": FitSheet(GetSheet(fields(1)), CLng(fields(2)), CLng(fields(3)), CInt(fields(4)))
    Case "exportDocument": document.storeToURL(fields(1), Array(CreateProperty("FilterName", fields(2))))
    Case "closeDocument": CloseDocument()
  End Select
  RunCommand = "{" & FormatMember("result", result) & "}"
  Exit Function
Failed:
  ' The error's text is omitted because it can contain the file name.
  RunCommand = "{" & FormatMember("errorLine", Erl) & "}"
End Function

' Documents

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

Sub AcceptChanges
  If Not document.getRedlines().hasElements() Then Exit Sub
  Dim dispatcher As Object
  dispatcher = CreateUnoService("com.sun.star.frame.DispatchHelper")
  dispatcher.executeDispatch(document.getCurrentController().getFrame(), ".uno:AcceptAllTrackedChanges", "", 0, Array())
  ' Protected changes cannot be accepted, so their deletions are hidden.
  document.RedlineDisplayType = com.sun.star.document.RedlineDisplayType.INSERTED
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

' Sheets. Lengths are in hundredths of a millimeter.

Function GetSheet(sheetIndex) As Object
  GetSheet = document.getSheets().getByIndex(CLng(sheetIndex))
End Function

Function GetPageStyle(sheet As Object) As Object
  GetPageStyle = document.getStyleFamilies().getByName("PageStyles").getByName(sheet.PageStyle)
End Function

' Returns the range from A1 to the last cell with content.
Function GetUsedRange(sheet As Object) As Object
  Dim cursor As Object
  cursor = sheet.createCursorByRange(sheet.getCellRangeByPosition(0, 0, 0, 0))
  cursor.gotoEndOfUsedArea(True)
  GetUsedRange = cursor
End Function

Function DescribeSheets() As String
  Dim sheetIndex As Long
  Dim descriptions(document.getSheets().getCount() - 1) As String
  For sheetIndex = 0 To UBound(descriptions)
    descriptions(sheetIndex) = DescribeSheet(GetSheet(sheetIndex), sheetIndex)
  Next
  DescribeSheets = "[" & Join(descriptions, ",") & "]"
End Function

Function DescribeSheet(sheet As Object, sheetIndex As Long) As String
  Dim style As Object, usedRange As Object, shapes As Object, shape As Object, address
  Dim contentWidth As Long, shapeIndex As Long, hasCells As Boolean, hasScale As Boolean
  style = GetPageStyle(sheet)
  usedRange = GetUsedRange(sheet)
  address = usedRange.getRangeAddress()
  hasCells = address.EndColumn + address.EndRow > 0 Or sheet.getCellByPosition(0, 0).getFormula() <> ""
  hasScale = style.PageScale <> 100 Or style.ScaleToPages > 0 Or style.ScaleToPagesX > 0 Or style.ScaleToPagesY > 0

  contentWidth = usedRange.Size.Width
  shapes = sheet.getDrawPage()
  For shapeIndex = 0 To shapes.getCount() - 1
    shape = shapes.getByIndex(shapeIndex)
    If shape.Position.X + shape.Size.Width > contentWidth Then contentWidth = shape.Position.X + shape.Size.Width
  Next

  DescribeSheet = "{" & Join(Array( _
    FormatMember("sheetIndex", sheetIndex), _
    FormatMember("isVisible", FormatBoolean(sheet.IsVisible)), _
    FormatMember("hasContent", FormatBoolean(hasCells Or shapes.getCount() > 0)), _
    FormatMember("hasScale", FormatBoolean(hasScale)), _
    FormatMember("hasPrintArea", FormatBoolean(UBound(sheet.getPrintAreas()) >= 0)), _
    FormatMember("contentWidth", contentWidth), _
    FormatMember("marginWidth", style.LeftMargin + style.RightMargin), _
    FormatMember("pageWidth", style.Width), _
    FormatMember("pageHeight", style.Height)), ",") & "}"
End Function

' Separate from DescribeSheet because it paginates the sheet.
Function HasManualColumnBreak(sheet As Object) As String
  Dim pageBreak
  HasManualColumnBreak = "false"
  For Each pageBreak In sheet.getColumnPageBreaks()
    If pageBreak.ManualBreak Then HasManualColumnBreak = "true"
  Next
End Function

Sub FitSheet(sheet As Object, pageWidth As Long, pageHeight As Long, horizontalPageCount As Integer)
  Dim style As Object
  style = GetPageStyle(sheet)
  style.IsLandscape = pageWidth > pageHeight
  style.Width = pageWidth
  style.Height = pageHeight
  style.ScaleToPagesX = horizontalPageCount
  style.ScaleToPagesY = 0
End Sub

Sub WidenColumns
  Dim sheet, column, originalWidth As Long
  For Each sheet In document.getSheets()
    For Each column In GetUsedRange(sheet).getColumns()
      If column.IsVisible Then
        originalWidth = column.Width
        column.OptimalWidth = True
        If column.Width < originalWidth Then column.Width = originalWidth
      End If
    Next
  Next
End Sub

' Encoding

Function ReadText(byteCount As Long) As String
  Dim bytes(), index As Long, text As String
  If connection.read(bytes, byteCount) < byteCount Then Error 62 ' Input past end of file
  For index = 0 To byteCount - 1
    text = text & Chr(bytes(index))
  Next
  ReadText = text
End Function

Sub WriteLine(text As String)
  Dim index As Long
  Dim bytes(Len(text)) As Byte
  For index = 1 To Len(text)
    bytes(index - 1) = Asc(Mid(text, index, 1))
  Next
  bytes(Len(text)) = 10
  connection.write(bytes)
End Sub

Function FormatMember(memberName As String, json) As String
  FormatMember = FormatString(memberName) & ":" & json
End Function

Function FormatString(text As String) As String
  FormatString = """" & text & """"
End Function

Function FormatBoolean(value As Boolean) As String
  FormatBoolean = IIf(value, "true", "false")
End Function

Function CreateProperty(propertyName As String, value)
  Dim propertyValue As New com.sun.star.beans.PropertyValue
  propertyValue.Name = propertyName
  propertyValue.Value = value
  CreateProperty = propertyValue
End Function
