' Commands for the page setup of sheets. Lengths are in hundredths of a millimeter.
Option Explicit

' The drawing layer of the notes that are displayed beside their cells.
Const NOTE_LAYER_ID = 2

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

Sub HideUnprintedContent(sheet As Object)
  Dim shape, printsNotes As Boolean
  ' This is Excel's "As displayed on sheet", but Calc would also list the notes that are closed.
  printsNotes = GetPageStyle(sheet).PrintAnnotations
  If printsNotes Then GetPageStyle(sheet).PrintAnnotations = False
  For Each shape In sheet.getDrawPage()
    If shape.LayerID = NOTE_LAYER_ID Then
      If Not printsNotes Then shape.Visible = False
    ElseIf shape.Size.Height <= 1 And shape.supportsService("com.sun.star.drawing.CustomShape") Then
      ' A shape that is resized with hidden rows has no height, but Calc would still print its text.
      If shape.ResizeWithCell Then shape.setString("")
    End If
  Next
End Sub

' Exports a selection, because the whole workbook would include hidden sheets with a print area.
Sub ExportSheets(url As String, sheetIndexes)
  Dim controller As Object, index As Long, filterData
  Dim tables(UBound(sheetIndexes)) As Long
  For index = 0 To UBound(tables)
    tables(index) = CLng(sheetIndexes(index))
    HideUnprintedContent(GetSheet(tables(index)))
  Next
  controller = document.getCurrentController()
  controller.setActiveSheet(GetSheet(tables(0)))
  DispatchCommand(".uno:Deselect", Array())
  DispatchCommand(".uno:SelectTables", Array(CreateProperty("Tables", tables)))
  ' Any filter data replaces the defaults, so those that differ from the fallback are repeated.
  filterData = Array( _
    CreateProperty("Selection", controller.getSelection()), _
    CreateProperty("ExportNotes", False), _
    CreateProperty("Quality", 90), _
    CreateProperty("ReduceImageResolution", True), _
    CreateProperty("MaxImageResolution", 300))
  document.storeToURL(url, Array(CreateProperty("FilterName", "calc_pdf_Export"), CreateProperty("FilterData", filterData)))
End Sub
